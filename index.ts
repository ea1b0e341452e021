import { deviceServices } from "@/device/deviceServices";
import { start } from "@/start";

start(deviceServices);
