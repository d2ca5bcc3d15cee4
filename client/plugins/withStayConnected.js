const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');
const withAndroidFile = require('./withAndroidFile');

const named = (name, attributes) => ({ $: { 'android:name': name, ...attributes } });

// Notifee declares its service as `shortService`, which Android ends after three minutes. These types have no time limit.
const SERVICE = named('app.notifee.core.ForegroundService', {
  'android:foregroundServiceType': 'remoteMessaging|microphone',
  'tools:replace': 'android:foregroundServiceType',
});

const RECEIVER = {
  ...named('.RestartReceiver', { 'android:exported': 'false' }),
  'intent-filter': [
    { action: [named('android.intent.action.BOOT_COMPLETED'), named('android.intent.action.MY_PACKAGE_REPLACED')] },
  ],
};

/** A part of a package's name can be a keyword, as in `in.example.muster`. */
const inKotlin = (packageName) => packageName.replace(/\w+/g, '`$&`');

// Not expo-background-task: it destroys the JavaScript runtime, and the socket with it, when its task has ended.
const receiverSource = (packageName) => `package ${inKotlin(packageName)}

import android.content.BroadcastReceiver
import android.content.Context
import android.content.Intent
import android.os.Handler
import android.os.Looper
import com.facebook.react.ReactApplication

/** Runs index.ts, and keeps the process for as long as that needs to start the foreground service. */
class RestartReceiver : BroadcastReceiver() {
  override fun onReceive(context: Context, intent: Intent) {
    val broadcast = goAsync()
    (context.applicationContext as ReactApplication).reactHost?.start()
    Handler(Looper.getMainLooper()).postDelayed({ broadcast.finish() }, 9000)
  }
}
`;

const withEntry = (entries = [], entry) => [
  ...entries.filter(({ $ }) => $['android:name'] !== entry.$['android:name']),
  entry,
];

/** Declares the foreground service that holds the socket and a call's microphone, and starts it after a restart. */
module.exports = (config) => {
  const packageName = config.android.package;
  const path = `main/java/${packageName.replaceAll('.', '/')}/RestartReceiver.kt`;
  return withAndroidManifest(withAndroidFile(config, path, receiverSource(packageName)), (mod) => {
    AndroidConfig.Manifest.ensureToolsAvailable(mod.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.service = withEntry(application.service, SERVICE);
    application.receiver = withEntry(application.receiver, RECEIVER);
    return mod;
  });
};
