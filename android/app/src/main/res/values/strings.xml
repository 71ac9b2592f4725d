<resources>
    <string name="app_name">Dastak</string>
</resources>
