// Defined before the router, since the system may start the app with no screen just to run this task.
import './src/features/sessions/geofence';
import 'expo-router/entry';
import './src/features/shell/leftovers';
