<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="34"
    android:viewportHeight="34">
    <group
        android:translateX="1"
        android:translateY="1">
        <path
            android:pathData="@string/logo_wave_path"
            android:strokeColor="@android:color/white"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="3" />
        <path
            android:fillColor="@android:color/white"
            android:pathData="@string/logo_dot_path" />
    </group>
</vector>
