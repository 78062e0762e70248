<resources>
    <string name="app_name">Squarewave</string>
    <string name="widget_name">Current square</string>
    <string name="widget_description">Your latest Worked All Britain square, and when it was found.</string>
    <string name="widget_no_fix">No fix</string>
    <string name="widget_no_square">—</string>
    <string name="widget_tap_to_open">Tap to open</string>
    <string name="widget_fix_at">Fix at %1$s</string>
    <string name="widget_last_fix">Last fix %1$s</string>
</resources>
