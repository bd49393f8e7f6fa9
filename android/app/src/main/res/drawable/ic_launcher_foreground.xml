<!-- The mark of src/assets/logo.svg, inside the circle that every launcher shows. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="96"
    android:viewportHeight="96">
    <group android:pivotX="48" android:pivotY="48" android:scaleX="0.66" android:scaleY="0.66">
        <path
            android:pathData="M48 51V20h18M48 34h13M48 51a10 10 0 0 0 0 20a10 10 0 0 0 0-20"
            android:strokeColor="#FFFFFF"
            android:strokeWidth="7"
            android:strokeLineCap="round"
            android:strokeLineJoin="round" />
        <path
            android:pathData="M30.8 49a21 21 0 0 0 0 24M65.2 49a21 21 0 0 1 0 24M22 46a30 30 0 0 0 0 30M74 46a30 30 0 0 1 0 30"
            android:strokeColor="#7FB0FF"
            android:strokeWidth="4.5"
            android:strokeLineCap="round"
            android:strokeLineJoin="round" />
    </group>
</vector>
