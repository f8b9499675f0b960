<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/launch_background" />
    <item android:width="96dp" android:height="96dp" android:gravity="center">
        <shape>
            <corners android:radius="22dp" />
            <solid android:color="@color/brand" />
        </shape>
    </item>
    <item android:width="96dp" android:height="96dp" android:gravity="center" android:drawable="@drawable/ic_logo" />
</layer-list>
