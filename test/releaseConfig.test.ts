import { execFileSync } from "node:child_process";
import { mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import withOfflineRelease from "../plugins/withOfflineRelease";

const introspectionOutput = execFileSync(
  process.execPath,
  [require.resolve("expo/bin/cli"), "config", "--type", "introspect", "--json"],
  {
    encoding: "utf8",
    env: { ...process.env, EXPO_OFFLINE: "1" },
  },
);
const {
  plugins,
  _internal: {
    modResults: { android, ios },
  },
} = JSON.parse(introspectionOutput);
const { manifest } = android.manifest;

test("the main Android manifest removes every permission except INTERNET", () => {
  const requestedPermissions = manifest["uses-permission"]
    .map(({ $: attributes }) => attributes)
    .filter((attributes) => attributes["tools:node"] !== "remove");

  expect(requestedPermissions).toEqual([{ "android:name": "android.permission.INTERNET" }]);
});

test("the configuration applies withOfflineRelease", () => {
  expect(plugins).toContain("./plugins/withOfflineRelease");
});

test("withOfflineRelease writes a release manifest that removes INTERNET", async () => {
  const platformProjectRoot = mkdtempSync(path.join(tmpdir(), "waypost-"));

  await withOfflineRelease({ name: "Waypost", slug: "waypost" }).mods.android.dangerous({
    mods: {},
    modRequest: { platformProjectRoot },
  });

  const releaseManifest = readFileSync(
    path.join(platformProjectRoot, "app/src/release/AndroidManifest.xml"),
    "utf8",
  );
  rmSync(platformProjectRoot, { recursive: true });
  expect(releaseManifest).toContain(
    'android:name="android.permission.INTERNET" tools:node="remove"',
  );
});

test("iOS declares no permission and no entitlement", () => {
  const permissionKeys = Object.keys(ios.infoPlist).filter((key) =>
    key.endsWith("UsageDescription"),
  );

  expect([...permissionKeys, ...Object.keys(ios.entitlements)]).toEqual([]);
});

test("iOS includes stored plans in the phone's backup", () => {
  expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
});

test("Android includes stored plans in the phone's backup", () => {
  expect(manifest.application[0].$["android:allowBackup"]).toBe("true");
});

test("Android storage holds 64 MB", () => {
  expect(android.gradleProperties).toContainEqual({
    type: "property",
    key: "AsyncStorage_db_size_in_MB",
    value: "64",
  });
});
