const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

const EXCLUDE_DOCUMENTS_SWIFT = `    do {
      var documentsUrl = try FileManager.default.url(
        for: .documentDirectory, in: .userDomainMask, appropriateFor: nil, create: true)
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try documentsUrl.setResourceValues(resourceValues)
    } catch {
      NSLog("Could not exclude Documents from backup: %@", error.localizedDescription)
    }`;

/**
 * Excludes Documents, which holds the SQLite and photo directories, from iCloud and computer backups.
 *
 * The flag covers everything beneath the directory. It is set at each launch, before React Native
 * starts. Prebuild fails if the AppDelegate template no longer has the anchor line.
 */
module.exports = function withIosBackupExclusion(config) {
	return withAppDelegate(config, (modConfig) => {
		modConfig.modResults.contents = CodeGenerator.mergeContents({
			src: modConfig.modResults.contents,
			newSrc: EXCLUDE_DOCUMENTS_SWIFT,
			tag: 'dentary-backup-exclusion',
			anchor: /let delegate = ReactNativeDelegate\(\)/,
			offset: 0,
			comment: '//',
		}).contents;
		return modConfig;
	});
};
