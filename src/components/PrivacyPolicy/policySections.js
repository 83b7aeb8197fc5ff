/** Maps each heading to its text. docs/privacy-policy.md publishes the same words. */
export const POLICY_SECTIONS = {
  'On your device':
    'Routes, stops, notes and settings are stored on your device. Stoptrace reads your location only while you set up or record a route. On an iPhone or iPad, your device backup includes your routes. The device remembers the email address of each account that has signed out. Routes that you keep there can be viewed and exported by whoever uses it, until another account signs in. The app has no advertising and no analytics.',
  'Stop names and snapping':
    'While Look up stop names is on, the position and direction of each stop that you have not named is sent to the Stoptrace server to find its street. When you show the suggested stops of a route, or open Tidy up, so are those of the places where the bus waited. While Snap to roads is on, the recorded path is sent. The server answers, and neither stores nor logs these positions. Both are on at first, and you can turn them off in Settings on each device.',
  'Guest ID':
    'Those requests carry the sign-in of your account or, if you are not signed in, a random guest ID, which holds no name or email address. After a sign-out, it is also used to ask whether the account still exists and holds your routes. You can delete the guest ID in Settings, under Your account.',
  'Your account and Cloud sync':
    'An account consists of your email address and password. The server lists the name, platform and last sync time of each signed-in device, and when it used a link code. With Cloud sync on, it keeps your finished routes with their paths, times, stops, notes and counts, your line, stop and agency details, and which device changed them and when. A route made while signed out joins your account only if you agree. Anyone who has your password or one of your link codes can read all this.',
  'Timetable account':
    'While a timetable account is linked, each finished route is sent to your scheduling service, with its path, times, stops, notes and counts. The server keeps the name of your timetable account and, for each uploaded route, its IDs, a checksum and the time of its last upload. Deleting a route or your account does not delete the copy at the scheduling service.',
  'Maps and files':
    'Apple Maps on iOS and Google Maps on Android draw the maps, and so learn which areas you view; their own privacy policies apply. An exported file goes only where you share it. Copies of exported and imported files stay in the cache of the app until your device clears it. Backups, GPX and GeoJSON files, stop tables and stop lists include your notes; running times and GTFS feeds do not.',
  'Deleting your data':
    'Deleting a synced route removes its content from the server and your other devices at their next sync; only random IDs, the time of deletion and any record of its upload remain. If another device has changed the route without syncing, its version stays as a conflict copy until you delete that too. The names, positions, notes and timetables of its line and shared stops stay until no route uses them and you tap Erase unused details, in Settings. Deleting your account, in Settings under Your account, removes your sign-in and everything that the server holds for you, except the random ID of the account and the time of deletion.',
  'Who runs the server':
    'The organisation that gave you Stoptrace runs the server on Google Firebase, and its administrators can read what is stored there. Firebase records the time and IP address of requests. Ask that organisation about your data.',
};
