<resources>
    <string name="app_name">Loftline 赛鸽</string>
</resources>
