export { RadarScreen as default } from "@/radar/components/RadarScreen";
