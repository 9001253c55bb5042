import {generatedApi} from '../../api/generatedApi';

export const catalogApi = generatedApi.enhanceEndpoints({
  endpoints: {
    listEvents: {providesTags: ['Event']},
    getEvent: {providesTags: ['Event']},
    listTicketTypes: {providesTags: ['TicketType']},
  },
});

export const {
  useGetEventQuery,
  useListEventsQuery,
  useListGuestsQuery,
  useListSessionsQuery,
  useListTicketTypesQuery,
} = catalogApi;
