<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name">Platemark</string>

    <string name="log_visit">Log a visit</string>
    <string-array name="log_visit_synonyms">
        <item>Log a visit</item>
        <item>Log visit</item>
        <item>Add a visit</item>
        <item>New visit</item>
    </string-array>

    <string name="widget_description">See where you last ate, and log your next visit in one tap.</string>
    <string name="widget_visit_date">Last visit · %1$s</string>
    <string name="widget_today">Today</string>
    <string name="widget_yesterday">Yesterday</string>
    <string name="widget_empty_title">No visits yet</string>
    <string name="widget_empty_detail">Your latest meal out will show here.</string>

    <string name="share_title">Save to Platemark</string>
    <string name="share_name">Name</string>
    <string name="share_name_hint">Use the name in the link</string>
    <string name="share_status">Have you been?</string>
    <string name="share_want">Want</string>
    <string name="share_been">Been</string>
    <string name="share_ranking_hint">You’ll rank it when you next open Platemark.</string>
    <string name="share_note">Note</string>
    <string name="share_note_hint">Who recommended it? What should you order?</string>
    <string name="share_save_place">Save place</string>
    <string name="share_save_list">Save list</string>
    <string name="share_cancel">Cancel</string>
    <string name="share_close">Close</string>
    <string name="share_saved">Saved. It will be there when you next open Platemark.</string>
    <string name="share_list_link">This is a shared list. Save it, then open Platemark to see its places and choose whether to add them.</string>
    <string name="share_empty">There’s nothing to save. Open a place in your maps app, then share it again.</string>
    <string name="share_too_long">That’s too much text. Platemark takes up to %1$,d characters. Share just the place or its link.</string>
    <string name="share_field_too_long">Use %1$,d characters or fewer.</string>
    <string name="share_save_failed">Couldn’t save. Check that your phone has free space, then try again.</string>
    <string name="share_discard_title">Discard your changes?</string>
    <string name="share_discard_message">What you entered here hasn’t been saved.</string>
    <string name="share_discard">Discard</string>
    <string name="share_keep_editing">Keep editing</string>
</resources>
