export { HelpSheet as default } from "@/help/components/HelpSheet";
