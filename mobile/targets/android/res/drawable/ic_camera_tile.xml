<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="24"
  android:viewportHeight="24">
  <path
    android:pathData="M3,8V6a3,3 0,0 1,3 -3h2M16,3h2a3,3 0,0 1,3 3v2M21,16v2a3,3 0,0 1,-3 3h-2M8,21H6a3,3 0,0 1,-3 -3v-2"
    android:strokeColor="#FFFFFF"
    android:strokeLineCap="round"
    android:strokeWidth="2" />
  <path
    android:fillColor="#FFFFFF"
    android:pathData="M10.9,10a3.1,3.1 0,1 0,6.2 0a3.1,3.1 0,1 0,-6.2 0" />
</vector>
