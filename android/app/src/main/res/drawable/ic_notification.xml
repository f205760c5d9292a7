<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:pathData="M4,10.5 L12,4 L20,10.5 V19 A1,1 0 0 1 19,20 H5 A1,1 0 0 1 4,19 Z M8.5,13.5 L11,16 L15.5,11"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="2" />
</vector>
