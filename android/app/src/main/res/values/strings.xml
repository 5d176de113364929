<resources>
    <string name="app_name">Splitline</string>
</resources>
