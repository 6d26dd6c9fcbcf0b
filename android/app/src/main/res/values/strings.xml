<resources>
    <string name="app_name">Cometry</string>
</resources>
