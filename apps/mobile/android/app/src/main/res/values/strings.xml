<resources>
    <string name="app_name">Pasyal</string>
</resources>
