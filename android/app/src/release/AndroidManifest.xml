<manifest xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools">

    <!-- Also removes the declarations that react-native-blob-util and Notifee merge in. -->
    <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
