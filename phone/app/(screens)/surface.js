import { Redirect, router, useLocalSearchParams } from "expo-router";
import SurfaceScreen from "../../components/surface/SurfaceScreen";
import useHostSession from "../../hooks/useHostSession";
import useHosts from "../../stores/hosts";
import { backToConnect } from "../../utils/connect/routes";

export default function HostSurfaceRoute() {
  const params = useLocalSearchParams();
  const host = useHosts(({ hosts }) => hosts.find(({ id }) => id === params.host));
  if (!host) return <Redirect href="/connect" />;
  return <HostSurface host={host} interfaceId={params.interface} />;
}

function HostSurface({ host, interfaceId }) {
  return (
    <SurfaceScreen
      session={useHostSession(host, interfaceId)}
      title={host.name}
      interfaces={host.interfaces}
      onSwitch={(id) => router.setParams({ interface: id })}
      onLeave={backToConnect}
    />
  );
}
