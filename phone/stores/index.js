import useAccount from "./account";
import useHosts from "./hosts";
import useKiosk from "./kiosk";
import usePreferences from "./preferences";
import useSetups from "./setups";

const STORES = [usePreferences, useHosts, useSetups, useKiosk, useAccount];

/** Resolves once every saved store is in, readable or not. */
export const storesLoaded = Promise.all(STORES.map((store) => store.loaded));

export const eraseStores = () => Promise.all(STORES.map((store) => store.erase()));
