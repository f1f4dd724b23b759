import { useEffect, useState } from "react";
import { idInPath } from "../protocol/links.js";

export const PUBLISH = "#/";

export const openDesigner = (id) => location.assign(`#/design/${encodeURIComponent(id)}`);

const idInLink = () => idInPath("design", location.hash.slice(1));

/** The id of the interface being designed, if any. It changes only once `mayLeave()` agrees. */
export function useDesignerId(mayLeave) {
  const [id, setId] = useState(idInLink);
  useEffect(() => {
    async function follow() {
      if (idInLink() === id) return;
      if (await mayLeave()) setId(idInLink());
      else openDesigner(id);
    }
    addEventListener("hashchange", follow);
    return () => removeEventListener("hashchange", follow);
  }, [id, mayLeave]);
  return id;
}
