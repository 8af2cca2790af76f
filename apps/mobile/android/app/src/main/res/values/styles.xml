<resources>
    <style name="BaseAppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <!-- Visible until JavaScript renders LaunchScreen, which looks the same. -->
        <item name="android:windowBackground">@drawable/launch_screen</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <!-- The color of text selection handles, in the light and the dark theme. -->
        <item name="colorAccent">@color/sky_blue</item>
    </style>

    <style name="AppTheme" parent="BaseAppTheme" />
</resources>
