// Android runs this file without any screen, after a restart or with the app closed, so the services start here.
import './services/lifecycle';
import 'expo-router/entry';
