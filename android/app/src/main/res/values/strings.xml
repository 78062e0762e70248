<resources>
    <string name="app_name">Squarewave</string>
</resources>
