import expo from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import typescript from "typescript-eslint";

/** What each part of the app may import besides itself, the domain and the dictionary. */
const layers = {
  domain: [],
  i18n: [],
  theme: [],
  ui: ["theme"],
  components: ["ui", "theme"],
  device: ["components", "theme", "config.ts"],
  storage: ["device/device.ts"],
  api: [],
  stores: ["storage", "device/device.ts"],
  services: ["stores", "storage", "api", "device/device.ts"],
  auth: ["services", "stores", "storage", "api", "device/device.ts"],
  hooks: ["runtime.ts", "auth", "services", "stores", "device/device.ts"],
  screens: ["hooks", "components", "ui", "theme"],
  navigation: ["screens", "hooks", "components", "ui", "theme"],
};

const zones = [
  ...Object.entries(layers).map(([layer, allowed]) => ({
    target: `./src/${layer}`,
    from: "./src",
    except: [...new Set([layer, ...allowed, "domain", layer === "domain" ? layer : "i18n"])].map(
      (path) => `./${path}`,
    ),
  })),
  { target: ["./src/App.tsx", "./src/runtime.ts"], from: "./src/device", except: ["./device.ts"] },
  { target: ["./functions", "./organiser"], from: "./src", except: ["./domain"] },
  { target: ["./index.ts", "./src"], from: ["./functions", "./organiser"] },
  { target: "./functions", from: "./organiser" },
  {
    target: ["./index.ts", "./src", "./functions", "./organiser"],
    from: ["./dev", "./bench", "./tests"],
  },
];

export default defineConfig([
  globalIgnores(["**/dist", "**/.expo", ".cache", "functions/lib", "test-results"]),
  expo,
  {
    rules: {
      "import/no-restricted-paths": ["error", { zones }],
      "import/no-cycle": ["error", { ignoreExternal: true }],
      // The compiler knows a module's members; these rules only guess at them.
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: ["tests/**"],
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: "./tsconfig.json" } },
    rules: {
      "@typescript-eslint/consistent-type-assertions": ["error", { assertionStyle: "never" }],
      "@typescript-eslint/consistent-type-imports": ["error", { fixStyle: "inline-type-imports" }],
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      // Services are closures with no `this`, so their functions may be passed around.
      "@typescript-eslint/method-signature-style": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
      "@typescript-eslint/switch-exhaustiveness-check": [
        "error",
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
]);
