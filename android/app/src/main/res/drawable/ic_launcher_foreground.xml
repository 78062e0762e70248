<!-- The margin keeps the logo inside the 66 dp circle that no launcher mask crops. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="72"
    android:viewportHeight="72">
    <group
        android:translateX="20"
        android:translateY="20">
        <path
            android:pathData="@string/logo_wave_path"
            android:strokeColor="@android:color/white"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="3" />
        <path
            android:fillColor="@color/accent"
            android:pathData="@string/logo_dot_path" />
    </group>
</vector>
