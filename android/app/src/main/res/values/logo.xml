<resources>
    <!-- In a 32 x 32 viewport. -->
    <string name="logo_wave_path" translatable="false">M1.5,24H8V8H24V24H30.5</string>
    <string name="logo_dot_path" translatable="false">M12.4,17a3.6,3.6 0 1,0 7.2,0a3.6,3.6 0 1,0 -7.2,0Z</string>
</resources>
