<resources>
    <string name="app_name">Flipcrate</string>
</resources>
