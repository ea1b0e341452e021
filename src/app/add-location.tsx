export { AddLocationScreen as default } from "@/addLocation/components/AddLocationScreen";
