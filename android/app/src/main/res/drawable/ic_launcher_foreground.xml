<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:translateX="22" android:translateY="22">
        <path
            android:pathData="M9,43h7.5c2,0 2.8,-1.2 3.2,-3l2.8,-13.2c0.5,-2.2 1.7,-3.1 3.7,-3.5l12,-2.2c1.6,-0.3 2.4,0.5 2.6,2l2.2,17c0.3,2 1.2,2.9 3,2.9H55"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="4.5" />
    </group>
</vector>
