<resources>
    <string name="app_name">Tidemark</string>
</resources>
