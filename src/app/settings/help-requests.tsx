export { HelpRequestsScreen as default } from "@/help/components/HelpRequestsScreen";
