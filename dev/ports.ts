export const LOOPBACK_ADDRESS = '127.0.0.1';

export const SERVER_PORT = 4000;
export const GATEWAY_PORT = 4100;
export const EXPO_PORT = 8081;
