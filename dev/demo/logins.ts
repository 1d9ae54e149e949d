/** These exist only in the emulators. Every other car in the demo's entry list is a simulated rival. */
export const TEST_DRIVERS = ["driver@longwatt.test", "second@longwatt.test"];
export const TEST_STRANGER = "stranger@longwatt.test";
export const TEST_PASSWORD = "longwatt";
