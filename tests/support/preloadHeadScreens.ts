/** Jest compiles a module on first import. During a test, that can outlast a request's timeout. */
import '@/components/charts/victory';
import '@/navigation/routes/managementScreens';
