<resources xmlns:tools="http://schemas.android.com/tools">

    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:windowBackground">@color/ground</item>
        <item name="android:forceDarkAllowed">false</item>
        <item name="colorAccent">#2563EB</item>
    </style>

    <!-- Android 11 shows the drawable. Later versions put the app's icon on the colour. -->
    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:windowBackground">@drawable/splash</item>
        <item name="android:windowSplashScreenBackground" tools:targetApi="s">@color/ground</item>
        <item name="android:statusBarColor">@color/ground</item>
        <item name="android:navigationBarColor">@color/ground</item>
        <item name="android:windowLightStatusBar">@bool/light_ground</item>
        <item name="android:windowLightNavigationBar">@bool/light_ground</item>
    </style>

</resources>
