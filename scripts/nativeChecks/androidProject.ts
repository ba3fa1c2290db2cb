export const APP_GRADLE_PATH = 'android/app/build.gradle';
export const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
export const KOTLIN_DIRECTORY = 'android/app/src/main/java';
export const RESOURCE_DIRECTORY = 'android/app/src/main/res';
