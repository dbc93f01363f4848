<resources>
    <string name="app_name">Loftline</string>
</resources>
