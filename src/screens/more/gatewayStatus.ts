interface GatewayConnection {
  isReachable: boolean;
  isInternetOnline: boolean;
}

export function getGatewayStatus({ isReachable, isInternetOnline }: GatewayConnection) {
  if (!isReachable) return 'notConnected';
  return isInternetOnline ? 'online' : 'noInternet';
}
