import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { type ConfigPlugin, withDangerousMod } from 'expo/config-plugins';

/** Equals `ANDROID_ICON_NAME` in device-reminder-scheduler.ts. */
const RESOURCE_NAME = 'ic_notification';

/** A stem and five leaves, which stay distinct at 24 dp. */
const SPRIG_PATHS = [
  'M11.3,8 h1.4 v14 h-1.4 z',
  'M12,2 Q15.6,5.8 12,9.6 Q8.4,5.8 12,2 z',
  'M12,14 Q12.6,8 18.6,7.4 Q18,13.4 12,14 z',
  'M12,14 Q11.4,8 5.4,7.4 Q6,13.4 12,14 z',
  'M12,19.4 Q13.4,13.4 19.8,13.4 Q18.4,19.4 12,19.4 z',
  'M12,19.4 Q10.6,13.4 4.2,13.4 Q5.6,19.4 12,19.4 z',
];

const ICON_XML = `<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp" android:height="24dp"
  android:viewportWidth="24" android:viewportHeight="24">
${SPRIG_PATHS.map((data) => `  <path android:fillColor="#FFFFFF" android:pathData="${data}" />`).join('\n')}
</vector>
`;

/** Android draws only the alpha channel of this icon, so the launcher icon would be a plain disc. */
const withNotificationIcon: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { platformProjectRoot } = modConfig.modRequest;
      const outputDirectory = path.join(platformProjectRoot, 'app/src/main/res/drawable');
      await mkdir(outputDirectory, { recursive: true });
      await writeFile(path.join(outputDirectory, `${RESOURCE_NAME}.xml`), ICON_XML);
      return modConfig;
    },
  ]);

export default withNotificationIcon;
