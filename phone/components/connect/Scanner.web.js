import NoCamera from "./NoCamera";

/** A page on plain http gets no camera, and expo-camera would fetch its decoder from the internet. */
export default function Scanner({ onType }) {
  return (
    <NoCamera
      title="No scanner in the browser"
      detail="This page cannot use the camera. Point your phone’s own camera app at the QR code, or type the address that the host shows."
      onType={onType}
    />
  );
}
