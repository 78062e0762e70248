<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:background="@drawable/widget_background"
    android:orientation="vertical"
    android:padding="14dp">

    <LinearLayout
        android:layout_width="match_parent"
        android:layout_height="wrap_content"
        android:orientation="horizontal">

        <FrameLayout
            android:layout_width="0dp"
            android:layout_height="wrap_content"
            android:layout_weight="1">

            <TextView
                android:id="@+id/widget_badge_valid"
                style="@style/WidgetBadge"
                android:backgroundTint="@color/valid"
                android:drawableTint="@color/on_valid"
                android:textColor="@color/on_valid"
                android:visibility="gone" />

            <TextView
                android:id="@+id/widget_badge_sea"
                style="@style/WidgetBadge"
                android:backgroundTint="@color/sea"
                android:drawableTint="@color/on_sea"
                android:textColor="@color/on_sea"
                android:visibility="gone" />

            <TextView
                android:id="@+id/widget_badge_neutral"
                style="@style/WidgetBadge"
                android:backgroundTint="@color/neutral"
                android:drawableTint="@color/on_neutral"
                android:textColor="@color/on_neutral"
                android:drawableStart="@drawable/ic_status_nofix"
                android:text="@string/widget_no_fix" />
        </FrameLayout>

        <ImageView
            android:id="@+id/widget_logo"
            android:layout_width="20dp"
            android:layout_height="24dp"
            android:layout_marginStart="4dp"
            android:contentDescription="@string/app_name"
            android:src="@drawable/widget_logo" />
    </LinearLayout>

    <FrameLayout
        android:layout_width="match_parent"
        android:layout_height="0dp"
        android:layout_weight="1">

        <TextView
            android:id="@+id/widget_ref"
            style="@style/WidgetRef"
            android:text="@string/widget_no_square"
            android:textColor="@color/on_surface" />

        <TextView
            android:id="@+id/widget_ref_stale"
            style="@style/WidgetRef"
            android:textColor="@color/stale"
            android:visibility="gone" />
    </FrameLayout>

    <TextView
        android:id="@+id/widget_caption"
        android:layout_width="match_parent"
        android:layout_height="20dp"
        android:autoSizeMaxTextSize="13sp"
        android:autoSizeMinTextSize="8dp"
        android:autoSizeTextType="uniform"
        android:gravity="center_vertical"
        android:maxLines="1"
        android:text="@string/widget_tap_to_open"
        android:textColor="@color/on_surface_variant" />
</LinearLayout>
