const { withMainActivity } = require('expo/config-plugins');

/** src/shell/navigation/usePrivacyLink.js listens for this. It never leaves the activity, so it needs no scheme of its own. */
const PRIVACY_URL = 'runninglogwatch://your-data';

const MEMBERS = `
  override fun onNewIntent(intent: android.content.Intent) {
    // JavaScript may not be listening yet, and then finds the link as the initial URL.
    if (rewritePrivacyIntent(intent)) setIntent(intent)
    super.onNewIntent(intent)
  }

  /** Linking passes on only a VIEW intent with a URL. Reopening from Recents repeats an old intent. */
  private fun rewritePrivacyIntent(intent: android.content.Intent?): Boolean {
    if (intent == null) return false
    if ((intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0) return false
    val isPrivacyLink = intent.action == "androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE" ||
      intent.action == "android.intent.action.VIEW_PERMISSION_USAGE"
    if (!isPrivacyLink) return false
    intent.setAction(android.content.Intent.ACTION_VIEW)
    intent.setData(android.net.Uri.parse("${PRIVACY_URL}"))
    return true
  }
`;

const ON_CREATE = /^( *)super\.onCreate\(/m;
const CLASS_END = /\}\s*$/;

/** Takes MainActivity.kt. It throws on a template that it does not know, so the link cannot go missing unseen. */
function addPrivacyLink(kotlin) {
  if (kotlin.includes('rewritePrivacyIntent')) return kotlin;
  if (!ON_CREATE.test(kotlin) || !CLASS_END.test(kotlin) || kotlin.includes('fun onNewIntent')) {
    throw new Error('withPrivacyLink: MainActivity must call super.onCreate, and have no onNewIntent');
  }
  return kotlin.replace(ON_CREATE, '$1rewritePrivacyIntent(intent)\n$&').replace(CLASS_END, `${MEMBERS}}\n`);
}

/**
 * Health Connect's privacy link starts the main activity with an action that JavaScript cannot see: one up to
 * Android 13, another from 14. This turns both into a URL.
 */
function withPrivacyLink(config) {
  return withMainActivity(config, (activity) => {
    activity.modResults.contents = addPrivacyLink(activity.modResults.contents);
    return activity;
  });
}

module.exports = Object.assign(withPrivacyLink, { addPrivacyLink, PRIVACY_URL });
