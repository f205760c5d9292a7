<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
  <group android:translateX="12" android:translateY="11.5">
    <path
        android:pathData="M4,10.5 L12,4 L20,10.5 V19 A1,1 0 0 1 19,20 H5 A1,1 0 0 1 4,19 Z M8.5,13.5 L11,16 L15.5,11"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="2" />
  </group>
</vector>
