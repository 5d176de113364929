<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/charcoal" />
    <item android:drawable="@drawable/ic_mark" android:gravity="center" android:width="200dp" android:height="200dp" />
</layer-list>
