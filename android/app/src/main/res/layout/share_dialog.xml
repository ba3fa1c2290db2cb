<?xml version="1.0" encoding="utf-8"?>
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:layout_width="match_parent"
    android:layout_height="wrap_content"
    android:orientation="vertical"
    android:padding="16dp">

    <!-- The weight shrinks this part when the keyboard opens, so the buttons stay visible. -->
    <ScrollView
        android:id="@+id/scroll_view"
        android:layout_width="match_parent"
        android:layout_height="wrap_content"
        android:layout_weight="1">

        <LinearLayout
            android:layout_width="match_parent"
            android:layout_height="wrap_content"
            android:orientation="vertical">

            <LinearLayout
                android:layout_width="match_parent"
                android:layout_height="wrap_content"
                android:gravity="center_vertical">

                <ImageView
                    android:layout_width="48dp"
                    android:layout_height="48dp"
                    android:layout_marginEnd="12dp"
                    android:background="@drawable/tint_background"
                    android:importantForAccessibility="no"
                    android:src="@drawable/logo" />

                <LinearLayout
                    android:layout_width="match_parent"
                    android:layout_height="wrap_content"
                    android:orientation="vertical">

                    <TextView
                        android:layout_width="wrap_content"
                        android:layout_height="wrap_content"
                        android:accessibilityHeading="true"
                        android:fontFamily="@font/inter_bold"
                        android:text="@string/share_title"
                        android:textColor="@color/palette_text"
                        android:textSize="20sp" />

                    <TextView
                        android:id="@+id/source"
                        android:layout_width="wrap_content"
                        android:layout_height="wrap_content"
                        android:ellipsize="end"
                        android:fontFamily="@font/inter_regular"
                        android:maxLines="1"
                        android:textColor="@color/palette_muted_text"
                        android:textSize="13sp" />
                </LinearLayout>
            </LinearLayout>

            <TextView
                android:id="@+id/message"
                android:layout_width="match_parent"
                android:layout_height="wrap_content"
                android:layout_marginTop="16dp"
                android:fontFamily="@font/inter_regular"
                android:lineSpacingMultiplier="1.15"
                android:textColor="@color/palette_text"
                android:textSize="16sp"
                android:visibility="gone" />

            <LinearLayout
                android:id="@+id/place_form"
                android:layout_width="match_parent"
                android:layout_height="wrap_content"
                android:orientation="vertical"
                android:visibility="gone">

                <TextView
                    style="@style/FieldLabel"
                    android:labelFor="@+id/name_input"
                    android:text="@string/share_name" />

                <EditText
                    android:id="@+id/name_input"
                    style="@style/FieldInput"
                    android:hint="@string/share_name_hint"
                    android:imeOptions="actionNext"
                    android:inputType="textCapWords" />

                <TextView android:id="@+id/name_error" style="@style/ErrorLabel" />

                <RadioGroup
                    android:id="@+id/status_options"
                    android:layout_width="match_parent"
                    android:layout_height="wrap_content"
                    android:layout_marginTop="16dp"
                    android:background="@drawable/surface_background"
                    android:checkedButton="@+id/want_option"
                    android:contentDescription="@string/share_status"
                    android:orientation="horizontal">

                    <RadioButton
                        android:id="@+id/want_option"
                        style="@style/RowControl.Segment"
                        android:text="@string/share_want" />

                    <RadioButton
                        android:id="@+id/been_option"
                        style="@style/RowControl.Segment"
                        android:text="@string/share_been" />
                </RadioGroup>

                <TextView
                    android:id="@+id/ranking_hint"
                    android:layout_width="match_parent"
                    android:layout_height="wrap_content"
                    android:layout_marginTop="8dp"
                    android:fontFamily="@font/inter_regular"
                    android:text="@string/share_ranking_hint"
                    android:textColor="@color/palette_muted_text"
                    android:textSize="13sp"
                    android:visibility="gone" />

                <TextView
                    style="@style/FieldLabel"
                    android:labelFor="@+id/note_input"
                    android:text="@string/share_note" />

                <EditText
                    android:id="@+id/note_input"
                    style="@style/FieldInput"
                    android:gravity="top|start"
                    android:hint="@string/share_note_hint"
                    android:inputType="textCapSentences|textMultiLine"
                    android:maxLines="5"
                    android:minLines="2" />

                <TextView android:id="@+id/note_error" style="@style/ErrorLabel" />
            </LinearLayout>
        </LinearLayout>
    </ScrollView>

    <TextView
        android:id="@+id/save_error"
        style="@style/ErrorLabel"
        android:text="@string/share_save_failed" />

    <LinearLayout
        android:layout_width="match_parent"
        android:layout_height="wrap_content"
        android:layout_marginTop="16dp">

        <Button
            android:id="@+id/cancel_button"
            style="@style/RowControl"
            android:background="@drawable/secondary_button_background"
            android:text="@string/share_cancel"
            android:textColor="@color/palette_primary" />

        <Button
            android:id="@+id/save_button"
            style="@style/RowControl"
            android:layout_marginStart="8dp"
            android:background="@drawable/primary_button_background"
            android:text="@string/share_save_place"
            android:textColor="@color/palette_on_primary" />
    </LinearLayout>
</LinearLayout>
