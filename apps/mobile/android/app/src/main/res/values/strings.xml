<resources>
    <string name="app_name">Slatebook</string>
</resources>
