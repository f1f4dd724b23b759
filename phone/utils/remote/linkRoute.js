/** The route that opens a remote link. */
export default function linkRoute({ origin, linkId }) {
  return { pathname: "/r/[linkId]", params: { linkId, server: origin } };
}
