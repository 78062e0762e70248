<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="20dp"
    android:height="20dp"
    android:viewportWidth="32"
    android:viewportHeight="32">
    <path
        android:pathData="@string/logo_wave_path"
        android:strokeColor="@color/primary"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="3" />
    <path
        android:fillColor="@color/accent"
        android:pathData="@string/logo_dot_path" />
</vector>
