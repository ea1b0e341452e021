export { DayScreen as default } from "@/weather/components/DayScreen";
