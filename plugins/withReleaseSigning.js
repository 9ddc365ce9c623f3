const { withAppBuildGradle } = require('expo/config-plugins');

// The key and its passwords are Gradle properties on the builder's computer, never in the project.
const SIGNING = `
// Release signing, from plugins/withReleaseSigning.js.
if (findProperty('GOALIE_STATS_KEYSTORE')) {
    android {
        signingConfigs {
            release {
                storeFile file(findProperty('GOALIE_STATS_KEYSTORE'))
                storePassword findProperty('GOALIE_STATS_KEYSTORE_PASSWORD')
                keyAlias findProperty('GOALIE_STATS_KEY_ALIAS')
                keyPassword findProperty('GOALIE_STATS_KEY_PASSWORD')
            }
        }
        buildTypes.release.signingConfig = signingConfigs.release
    }
} else {
    // The debug key will do for one's own phone, but Google Play rejects it.
    tasks.matching { it.name == 'packageReleaseBundle' }.configureEach {
        doFirst { throw new GradleException('Set GOALIE_STATS_KEYSTORE first. See docs/release.md.') }
    }
}
`;

module.exports = (config) =>
  withAppBuildGradle(config, (gradle) => {
    if (!gradle.modResults.contents.includes(SIGNING)) gradle.modResults.contents += SIGNING;
    return gradle;
  });
