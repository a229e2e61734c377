<resources>
    <string name="app_name">Cargo Tracker</string>
</resources>
