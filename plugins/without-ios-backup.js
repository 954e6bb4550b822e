const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

const EXCLUDE_DOCUMENTS = `    var documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var noBackup = URLResourceValues()
    noBackup.isExcludedFromBackup = true
    try? documents.setResourceValues(noBackup)`;

/** iOS would copy the store and the files to iCloud, and has no setting against it. */
module.exports = function withoutIosBackup(config) {
  return withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      tag: 'kreslo-no-backup',
      src: mod.modResults.contents,
      newSrc: EXCLUDE_DOCUMENTS,
      anchor: /return super\.application\(application, didFinishLaunchingWithOptions/,
      offset: 0,
      comment: '//',
    }).contents;
    return mod;
  });
};
