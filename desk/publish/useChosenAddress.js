import { useState } from "react";

const KEY = "omdc-desk-address-1";

/**
 * The `{ address, adapter }` that the codes show, and a function to choose another. The choice is
 * of an adapter, so it outlives a new lease; while that adapter is away, the likeliest stands in.
 */
export default function useChosenAddress(addresses) {
  const [wanted, setWanted] = useState(() => JSON.parse(localStorage.getItem(KEY)));
  const onAdapter = addresses.filter(({ adapter }) => adapter === wanted?.adapter);
  const exact = onAdapter.find(({ address }) => address === wanted.address);

  function choose(next) {
    setWanted(next);
    localStorage.setItem(KEY, JSON.stringify(next));
  }

  return [exact ?? onAdapter[0] ?? addresses[0], choose];
}
