<resources>
    <color name="app_bar">#0A3F48</color>
    <color name="primary">#7FD4E0</color>
    <color name="background">#11181A</color>
    <color name="on_surface">#E6EDEE</color>
    <color name="on_surface_variant">#A9B8BC</color>
    <color name="stale">#7F8F93</color>
    <color name="valid">#153D25</color>
    <color name="on_valid">#9BE3B3</color>
    <color name="sea">#16324F</color>
    <color name="on_sea">#AFD2FA</color>
    <color name="neutral">#283336</color>
    <color name="on_neutral">#C3CFD2</color>
</resources>
