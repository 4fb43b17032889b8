<!-- The paths of assets/icon.svg. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:pathData="M27,54 a27,27 0 1 0 54,0 a27,27 0 1 0 -54,0 Z"
        android:strokeColor="#FFFFFF"
        android:strokeWidth="4" />
    <path
        android:pathData="M51.2,49.15 L51.2,34.05 A20.15,20.15 0 0 0 38.12,41.6 Z
            M56.8,49.15 L69.88,41.6 A20.15,20.15 0 0 0 56.8,34.05 Z
            M59.6,54 L72.68,61.55 A20.15,20.15 0 0 0 72.68,46.45 Z
            M56.8,58.85 L56.8,73.95 A20.15,20.15 0 0 0 69.88,66.4 Z
            M51.2,58.85 L38.12,66.4 A20.15,20.15 0 0 0 51.2,73.95 Z"
        android:fillColor="#3A3A3A"
        android:strokeColor="#3A3A3A"
        android:strokeLineJoin="round"
        android:strokeWidth="3" />
    <path
        android:pathData="M48.4,54 L35.32,46.45 A20.15,20.15 0 0 0 35.32,61.55 Z"
        android:fillColor="#A3E635"
        android:strokeColor="#A3E635"
        android:strokeLineJoin="round"
        android:strokeWidth="3" />
</vector>
