<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="96"
    android:viewportHeight="96">
    <path
        android:fillColor="#ffffff"
        android:pathData="M6 59l34-7C27 46 19 34 18 18c17 0 31 10 38 23l5-6a11 11 0 0 1 19.4 3.3L90 44l-9.2 2.2A29 29 0 0 1 52 72H35l-20 5Z" />
</vector>
